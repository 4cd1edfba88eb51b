# Patterns that any story can use. {name} is a listener's name.
en:
  recap: 'Previously: {text}'
  retake: 'Take two: {text}'
  speechToListener: '{name}… {text}'
  shoutToListener: '{name}! {text}'
de:
  recap: 'Was bisher geschah: {text}'
  retake: 'Klappe, die zweite: {text}'
  speechToListener: '{name}… {text}'
  shoutToListener: '{name}! {text}'
fr:
  recap: 'Précédemment : {text}'
  retake: 'Deuxième prise : {text}'
  speechToListener: '{name}… {text}'
  shoutToListener: '{name} ! {text}'
es:
  recap: 'Anteriormente: {text}'
  retake: 'Toma dos: {text}'
  speechToListener: '{name}… {text}'
  shoutToListener: '¡{name}! {text}'
it:
  recap: 'Nella puntata precedente: {text}'
  retake: 'Ciak, seconda: {text}'
  speechToListener: '{name}… {text}'
  shoutToListener: '{name}! {text}'
pt:
  recap: 'Anteriormente: {text}'
  retake: 'Tomada dois: {text}'
  speechToListener: '{name}… {text}'
  shoutToListener: '{name}! {text}'
ja:
  recap: '前回のあらすじ：{text}'
  retake: 'テイク2：{text}'
  speechToListener: '{name}、{text}'
  shoutToListener: '{name}！{text}'
ko:
  recap: '지난 이야기: {text}'
  retake: '테이크 2: {text}'
  speechToListener: '{name}, {text}'
  shoutToListener: '{name}! {text}'
ar:
  recap: 'في الحلقة السابقة: {text}'
  retake: 'المحاولة الثانية: {text}'
  speechToListener: 'يا {name}، {text}'
  shoutToListener: 'يا {name}! {text}'
