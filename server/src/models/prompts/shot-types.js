/** Camera direction for the image model, by shot type. Each one keeps the faces in view. */
export const SHOT_DIRECTIONS = {
  wide: 'Wide shot that shows the location, with the characters large enough to recognise',
  medium: 'Medium shot from the waist up, at eye level',
  'close-up': 'Close-up on head and shoulders, with a strong expression',
  'low-angle': 'Low-angle shot that looks up at the characters',
  'high-angle': 'High-angle shot, with the faces turned up to the viewer',
  action: 'Dynamic full-figure action shot with a tilted horizon',
};
