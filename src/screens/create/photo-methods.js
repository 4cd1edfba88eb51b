export const METHOD_ICONS = { library: 'images-outline', camera: 'camera-outline' };
