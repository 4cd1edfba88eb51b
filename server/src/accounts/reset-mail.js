import { fillPlaceholders } from '../http/localization.js';

export const RESET_MAIL_TEXTS = {
  en: {
    subject: 'Your Panelkin reset code',
    instruction: 'Enter this code in the Panelkin app to choose a new password:',
    expiry: 'It works for {minutes} minutes.',
    notice: "If you didn't ask for it, ignore this email. Your password stays the same.",
  },
  de: {
    subject: 'Dein Panelkin-Code zum Zurücksetzen',
    instruction: 'Gib diesen Code in der Panelkin-App ein, um ein neues Passwort zu wählen:',
    expiry: 'Er ist {minutes} Minuten gültig.',
    notice:
      'Du hast ihn nicht angefordert? Dann ignoriere diese E-Mail. Dein Passwort bleibt gleich.',
  },
  fr: {
    subject: 'Ton code de réinitialisation Panelkin',
    instruction: 'Saisis ce code dans l’app Panelkin pour choisir un nouveau mot de passe :',
    expiry: 'Il est valable {minutes} minutes.',
    notice: 'Si tu n’as rien demandé, ignore cet e-mail. Ton mot de passe reste inchangé.',
  },
  es: {
    subject: 'Tu código de restablecimiento de Panelkin',
    instruction: 'Introduce este código en la app de Panelkin para elegir una nueva contraseña:',
    expiry: 'Es válido durante {minutes} minutos.',
    notice: 'Si no lo has pedido, ignora este correo. Tu contraseña no cambiará.',
  },
  it: {
    subject: 'Il tuo codice di reimpostazione Panelkin',
    instruction: 'Inserisci questo codice nell’app Panelkin per scegliere una nuova password:',
    expiry: 'È valido per {minutes} minuti.',
    notice: 'Se non l’hai richiesto, ignora questa email. La tua password resta la stessa.',
  },
  pt: {
    subject: 'Seu código de redefinição do Panelkin',
    instruction: 'Digite este código no app Panelkin para escolher uma nova senha:',
    expiry: 'Ele vale por {minutes} minutos.',
    notice: 'Se você não pediu o código, ignore este e-mail. Sua senha continua a mesma.',
  },
  ja: {
    subject: 'Panelkin パスワード再設定コード',
    instruction: 'Panelkin アプリでこのコードを入力して、新しいパスワードを設定してください。',
    expiry: '有効期限は{minutes}分です。',
    notice: 'お心当たりがない場合は、このメールを無視してください。パスワードは変更されません。',
  },
  ko: {
    subject: 'Panelkin 비밀번호 재설정 코드',
    instruction: 'Panelkin 앱에 이 코드를 입력하고 새 비밀번호를 설정하세요.',
    expiry: '코드는 {minutes}분 동안 유효합니다.',
    notice: '요청한 적이 없다면 이 메일을 무시하세요. 비밀번호는 변경되지 않습니다.',
  },
};

/** The code stays out of the subject, which lock screens show. */
export function createResetMail(locale, { code, lifetimeMinutes }) {
  const { subject, instruction, expiry, notice } = RESET_MAIL_TEXTS[locale];
  const paragraphs = [
    instruction,
    code,
    fillPlaceholders(expiry, { minutes: lifetimeMinutes }),
    notice,
  ];
  return { subject, text: paragraphs.join('\n\n') };
}
