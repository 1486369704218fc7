import type { clients as source } from '../en/clients';
import type { Translation } from '../translation';

export const clients: Translation<typeof source> = {
  title: '発注者',
  count_other: '{{count, number}}件',
  search: '発注者を検索',
  new: '新規発注者',
  edit: '発注者を編集',
  save: '発注者を保存',
  createNamed: '「{{name}}」を登録',
  searchOrCreate: '発注者を検索・新規入力',
  pickerEmpty: '発注者名を入力すると登録できます。連絡先は後から「発注者」で追加できます。',
  projectCount_other: '案件 {{count, number}}件',
  emptyTitle: '発注者はまだありません',
  emptyMessage: '調査を依頼した会社や個人を登録します。',
  delete: '発注者を削除',
  deleteTitle: '「{{name}}」を削除しますか？',
  deleteMessage: '発注者と連絡先が、自社の全員の端末から削除されます。',
  inUse_other: '{{count}}件の案件で使われているため、削除できません。',
};
