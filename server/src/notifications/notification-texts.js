/** By app language and comic status. Fixed texts, since a push passes through Apple or Google. */
export const NOTIFICATION_TEXTS = {
  en: {
    done: { title: 'Your comic is ready!', body: 'Tap to read it.' },
    partial: {
      title: 'Your comic is almost there',
      body: "Some panels didn't work out. Tap to redo them for free.",
    },
    failed: { title: "We couldn't finish your comic", body: 'Tap to try again.' },
  },
  de: {
    done: { title: 'Dein Comic ist fertig!', body: 'Tippe, um ihn zu lesen.' },
    partial: {
      title: 'Dein Comic ist fast fertig',
      body: 'Einige Panels haben nicht geklappt. Tippe, um sie kostenlos neu zu zeichnen.',
    },
    failed: {
      title: 'Dein Comic hat leider nicht geklappt',
      body: 'Tippe, um es noch einmal zu versuchen.',
    },
  },
  fr: {
    done: { title: 'Ta BD est prête !', body: 'Touche pour la lire.' },
    partial: {
      title: 'Ta BD est presque prête',
      body: 'Certaines cases ont échoué. Touche pour les refaire gratuitement.',
    },
    failed: { title: 'Nous n’avons pas pu terminer ta BD', body: 'Touche pour réessayer.' },
  },
  es: {
    done: { title: '¡Tu cómic está listo!', body: 'Toca para leerlo.' },
    partial: {
      title: 'Tu cómic está casi listo',
      body: 'Algunas viñetas no salieron bien. Toca para rehacerlas gratis.',
    },
    failed: { title: 'No pudimos terminar tu cómic', body: 'Toca para volver a intentarlo.' },
  },
  it: {
    done: { title: 'Il tuo fumetto è pronto!', body: 'Tocca per leggerlo.' },
    partial: {
      title: 'Il tuo fumetto è quasi pronto',
      body: 'Alcune vignette non sono riuscite. Tocca per rifarle gratis.',
    },
    failed: { title: 'Non siamo riusciti a finire il tuo fumetto', body: 'Tocca per riprovare.' },
  },
  pt: {
    done: { title: 'Sua HQ está pronta!', body: 'Toque para ler.' },
    partial: {
      title: 'Sua HQ está quase pronta',
      body: 'Alguns quadros não deram certo. Toque para refazê-los de graça.',
    },
    failed: { title: 'Não conseguimos terminar sua HQ', body: 'Toque para tentar de novo.' },
  },
  ja: {
    done: { title: 'マンガが完成しました！', body: 'タップして読んでみましょう。' },
    partial: {
      title: 'マンガの完成まであと少し',
      body: '描けなかったコマがあります。タップすると無料で描き直せます。',
    },
    failed: { title: 'マンガを完成できませんでした', body: 'タップしてもう一度お試しください。' },
  },
  ko: {
    done: { title: '만화가 완성됐어요!', body: '탭해서 읽어 보세요.' },
    partial: {
      title: '만화가 거의 완성됐어요',
      body: '일부 컷을 그리지 못했어요. 탭해서 무료로 다시 그려 보세요.',
    },
    failed: { title: '만화를 완성하지 못했어요', body: '탭해서 다시 시도해 보세요.' },
  },
};
