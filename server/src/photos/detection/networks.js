export const FACE_NETWORK = {
  workerFile: 'face-worker.js',
  exportName: 'detectFaces',
  inputSize: 512,
};

export const OBJECT_NETWORK = {
  workerFile: 'object-worker.js',
  exportName: 'detectObjects',
  inputSize: 416,
};
