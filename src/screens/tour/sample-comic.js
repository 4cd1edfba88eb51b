export const SAMPLE_PHOTO = require('@/assets/tour/photo.webp');

export const SAMPLE_PANELS = [
  { image: require('@/assets/tour/panel-1.webp'), captionKey: 'tour.sample.caption1' },
  { image: require('@/assets/tour/panel-2.webp'), captionKey: 'tour.sample.caption2' },
  { image: require('@/assets/tour/panel-3.webp'), captionKey: 'tour.sample.caption3' },
  { image: require('@/assets/tour/panel-4.webp'), captionKey: 'tour.sample.caption4' },
];
