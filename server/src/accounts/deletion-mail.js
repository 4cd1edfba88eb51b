export const DELETION_MAIL_TEXTS = {
  en: {
    subject: 'Delete your Panelkin account',
    instruction: 'To delete your Panelkin account, open this link within an hour and confirm:',
    notice: 'If you didn’t ask for this, ignore this email. Your account stays as it is.',
  },
  de: {
    subject: 'Dein Panelkin-Konto löschen',
    instruction:
      'Um dein Panelkin-Konto zu löschen, öffne diesen Link innerhalb einer Stunde und bestätige:',
    notice:
      'Du hast das nicht angefordert? Dann ignoriere diese E-Mail. Dein Konto bleibt bestehen.',
  },
  fr: {
    subject: 'Supprimer ton compte Panelkin',
    instruction: 'Pour supprimer ton compte Panelkin, ouvre ce lien dans l’heure et confirme :',
    notice: 'Si tu n’as rien demandé, ignore cet e-mail. Ton compte reste inchangé.',
  },
  es: {
    subject: 'Eliminar tu cuenta de Panelkin',
    instruction:
      'Para eliminar tu cuenta de Panelkin, abre este enlace antes de una hora y confirma:',
    notice: 'Si no lo has pedido, ignora este correo. Tu cuenta seguirá igual.',
  },
  it: {
    subject: 'Elimina il tuo account Panelkin',
    instruction: 'Per eliminare il tuo account Panelkin, apri questo link entro un’ora e conferma:',
    notice: 'Se non l’hai richiesto, ignora questa email. Il tuo account resta com’è.',
  },
  pt: {
    subject: 'Excluir sua conta do Panelkin',
    instruction: 'Para excluir sua conta do Panelkin, abra este link em até uma hora e confirme:',
    notice: 'Se você não fez este pedido, ignore este e-mail. Sua conta continua como está.',
  },
  ja: {
    subject: 'Panelkin アカウントの削除',
    instruction:
      'Panelkin のアカウントを削除するには、1時間以内にこのリンクを開いて確定してください。',
    notice: 'お心当たりがない場合は、このメールを無視してください。アカウントは削除されません。',
  },
  ko: {
    subject: 'Panelkin 계정 삭제',
    instruction: 'Panelkin 계정을 삭제하려면 1시간 안에 이 링크를 열고 확인하세요.',
    notice: '요청한 적이 없다면 이 메일을 무시하세요. 계정은 그대로 유지됩니다.',
  },
};

export function createDeletionMail(language, url) {
  const { subject, instruction, notice } = DELETION_MAIL_TEXTS[language];
  return { subject, text: [instruction, url, notice].join('\n\n') };
}
