import { getPhotoPrefix } from '../infrastructure/storage.js';

export const getPhotoKey = (photo) => `${getPhotoPrefix(photo)}/photo.jpg`;
export const getReferenceKey = (photo) => `${getPhotoPrefix(photo)}/reference.jpg`;
export const getCropKey = (photo, index) => `${getPhotoPrefix(photo)}/subject-${index}.jpg`;
