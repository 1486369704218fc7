import type { exchange as source } from '../en/exchange';
import type { Translation } from '../translation';

export const exchange: Translation<typeof source> = {
  heading: '共有ファイル',
  upload: 'アップロード',
  emptyTitle: 'ファイルはまだありません',
  emptyMessage: '報告書や分析結果をアップロードすると、案件の関係者と共有できます。',
  emptyArchivedMessage: 'この案件で共有されたファイルはありません。',
  offlineNotice: 'ファイルの送受信には通信が必要です。',
  version: '第{{version}}版',
  sending: '送信中',
  otherUploader: '他社の担当者',
  notDownloaded: '未ダウンロード',
  downloaded: '端末に保存済み',
  uploading: 'アップロード中',
  downloading: 'ダウンロード中',
  uploaded: 'アップロードしました',
  confirmTitle: 'このファイルを送りますか？',
  confirmPartners: '自社のメンバーと、次の協力会社が閲覧できます：{{partners}}',
  confirmNoPartners:
    '自社のメンバーが閲覧できます。今後この案件に割り当てる協力会社も閲覧できます。',
  confirmAction: '送る',
  error: {
    uploadOffline: 'アップロードには通信が必要です。',
    downloadOffline: 'ダウンロードには通信が必要です。',
    tooLarge: '50 MBを超えるファイルは共有できません。',
    forbidden: 'この案件にはアップロードできなくなりました。',
    uploadFailed: 'アップロードできませんでした。もう一度お試しください。',
    notOnServer: 'ファイルがサーバーにありません。送信者に再アップロードを依頼してください。',
    downloadFailed:
      'ダウンロードできませんでした。端末の空き容量を確認して、もう一度お試しください。',
    noViewer: 'このファイルを開けるアプリがありません。「共有」をお使いください。',
  },
};
