import type { auth as source } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof source> = {
  tagline: '石綿調査を、現場から報告まで',
  field: {
    email: 'メールアドレス',
    password: 'パスワード',
    newPassword: '新しいパスワード',
    currentPassword: '現在のパスワード',
    passwordHint: '10文字以上で設定してください。',
    showPassword: 'パスワードを表示',
    hidePassword: 'パスワードを隠す',
    code: 'コード',
    codeHint: 'メールのコードかリンクを貼り付けてください。',
    displayName: '氏名',
    displayNameHint: '写真の黒板と報告書に記載されます。',
    qualificationNo: '資格番号',
  },
  validation: {
    email: 'メールアドレスを入力してください（例：name@company.example）。',
    code: 'コードは英数字20文字です。メールから全体をコピーしてください。',
    passwordTooShort: '10文字以上で入力してください。',
    passwordTooLong: '200文字以内で入力してください。',
  },
  signIn: {
    title: 'ログイン',
    submit: 'ログイン',
    forgotPassword: 'パスワードをお忘れの方',
    newHere: 'はじめての方は',
    useInvitation: '招待コードを入力',
    expiredTitle: '再ログインが必要です',
    expiredMessage: 'ログインの有効期限が切れました。データはこの端末に残っています。',
    unsentMessage_other:
      'ログインの有効期限が切れました。同期待ちの{{count, number}}件はこの端末に残っており、ログイン後に送信されます。',
  },
  invitation: {
    title: '招待コードを入力',
    description: '招待は会社の管理者からメールで届きます。',
    continue: '次へ',
    accountTitle: 'アカウントを作成',
    submit: 'アカウントを作成',
    accepted: 'アカウントを作成しました。',
  },
  forgotPassword: {
    title: 'パスワードの再設定',
    description: 'ログインに使うメールアドレスを入力してください。再設定用のコードをお送りします。',
    submit: 'コードを送信',
    hasCode: 'コードをお持ちの方',
  },
  passwordReset: {
    title: '新しいパスワードを設定',
    sentTitle: 'メールをご確認ください',
    sentMessage: '{{email}} が登録されていれば、コードが届きます。有効期限は1時間です。',
    submit: '設定してログイン',
    requestCode: 'コードを再発行',
    changed: 'パスワードを変更しました。',
  },
  switchAccount: {
    title: '{{name}} でログイン中です',
    message:
      '手続きを完了すると、このアカウントからログアウトします。同期待ちのデータは、次回のログインまでこの端末に残ります。',
  },
  error: {
    unreachable: 'サーバーに接続できません。通信状況を確認して、もう一度お試しください。',
    unexpected: '実行できませんでした。しばらくしてから、もう一度お試しください。',
    invalidCredentials: 'メールアドレスまたはパスワードが正しくありません。',
    rateLimited: '試行回数が上限に達しました。数分待ってから、もう一度お試しください。',
    invalidCode: 'コードが正しくないか、期限切れまたは使用済みです。最新のメールをご確認ください。',
    invalid: 'この入力内容は登録できません。確認してください。',
    wrongPassword: '現在のパスワードが正しくありません。',
    emailTaken: 'このメールアドレスはすでにSekimapに登録されています。',
    alreadyInvited: 'このメールアドレスは招待済みです。一覧から再送できます。',
    partnerNameTaken: '同じ名前の協力会社がすでに登録されています。',
    lastAdmin: '管理者は1名以上必要です。先にほかのメンバーを管理者にしてください。',
    forbidden: 'この操作は管理者のみ行えます。',
    notFound: 'ほかのユーザーがすでに変更または削除しています。',
  },
};
