import { createLogger } from './infrastructure/logger.js';
import { createStorage } from './infrastructure/storage.js';
import { createImageModel } from './model-clients/image-model.js';
import { createStoryModel } from './model-clients/story-model.js';
import { createSubjectDetector } from './photos/detection/subject-detector.js';

/** The services that are real in every entry point. */
export function createCoreServices(configuration) {
  return {
    logger: createLogger(configuration.logLevel),
    storage: createStorage(configuration.storage),
    storyModel: createStoryModel(configuration.storyModel),
    imageModel: createImageModel(configuration.imageModel),
    subjectDetector: configuration.runsApi
      ? createSubjectDetector({ threadCount: configuration.detectionThreadCount })
      : null,
  };
}
