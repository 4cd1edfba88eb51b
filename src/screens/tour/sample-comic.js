export const SAMPLE_PHOTO = require('@/assets/tour/photo.webp');

/** `speakerSide` is the half of the art in which the speaker stands. */
export const SAMPLE_PANELS = [
  {
    image: require('@/assets/tour/panel-1.webp'),
    textKey: 'tour.sample.balloon1',
    speakerSide: 'left',
  },
  {
    image: require('@/assets/tour/panel-2.webp'),
    textKey: 'tour.sample.balloon2',
    speakerSide: 'right',
  },
  {
    image: require('@/assets/tour/panel-3.webp'),
    textKey: 'tour.sample.balloon3',
    speakerSide: 'left',
  },
  {
    image: require('@/assets/tour/panel-4.webp'),
    textKey: 'tour.sample.balloon4',
    speakerSide: 'right',
  },
];
