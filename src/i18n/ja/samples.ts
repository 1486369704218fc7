import type { samples as source } from '../en/samples';
import type { Translation } from '../translation';

export const samples: Translation<typeof source> = {
  title: '試料',
  searchPlaceholder: '試料番号・建材・部屋で検索',
  filterLabel: '表示する試料',
  filter: {
    all: 'すべて {{total, number}}',
    waiting: '結果待ち {{total, number}}',
    detected: '検出 {{total, number}}',
    notDetected: '不検出 {{total, number}}',
  },
  waiting: '結果待ち',
  waitingCount_other: '分析待ち {{count, number}}箇所',
  noneWaiting: '分析待ちなし',
  noParts: 'この試料番号の箇所はありません',
  outdatedParts_other: '結果が未反映の箇所が{{count, number}}箇所あります',
  unlinkedParts_other: '試料番号のない分析待ちが{{count, number}}箇所あります',
  emptyTitle: '試料はまだありません',
  emptyMessage:
    '調査時に試料番号を入力してください。分析結果が届いたら、ここで一度入力するだけで対象の箇所すべてに反映されます。',
  form: {
    title: '試料 {{sampleId}}',
    result: '分析結果',
    asbestosTypes: '石綿の種類',
    level: 'レベル · {{material}}',
    method: '分析方法',
    labName: '分析機関',
    analysedOn: '分析日',
    mixedMaterialsTitle: '異なる建材に同じ試料番号が付いています',
    mixedMaterialsMessage: '同じ試料で判断してよいか、保存する前に確認してください。',
    changedTitle: 'ほかの人がこの結果を変更しました',
    linkedParts: '対象の箇所',
    changingParts: '変更される箇所',
    unchangedParts: '変更されない箇所',
    change: '{{before}}から{{after}}に変更',
    showMore: 'さらに表示',
    saveAndUpdate_other: '保存して{{count, number}}箇所に反映',
    saved: '{{sampleId}}の結果を保存しました',
    remove: '結果を取り消す',
    removeTitle: '{{sampleId}}の結果を取り消しますか？',
    removeMessage_other: '{{count, number}}箇所が分析待ちに戻ります。',
    removed: '{{sampleId}}の結果を取り消しました',
  },
  validation: {
    typeRequired: '検出された石綿の種類を選択してください。',
  },
};
