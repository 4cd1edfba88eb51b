import { z } from 'zod';
import { createImageModel } from '../../src/models/clients/image-model.js';
import {
  getModelConfiguration,
  modelSettingsShape,
} from '../../src/models/clients/model-settings.js';
import { createStoryModel } from '../../src/models/clients/story-model.js';

/** The configuration of both servers at `url`, from environment variables as an operator sets them. */
export function createModelConfiguration(url, environment = {}) {
  const settings = z
    .object(modelSettingsShape)
    .parse({ STORY_MODEL_URL: url, IMAGE_MODEL_URL: url, ...environment });
  return getModelConfiguration(settings);
}

export function createModelClients(url, environment) {
  const configuration = createModelConfiguration(url, environment);
  return {
    storyModel: createStoryModel(configuration.storyModel),
    imageModel: createImageModel(configuration.imageModel),
  };
}
