import { z } from 'zod';
import { createImageModel } from '../../src/models/clients/image-model.js';
import {
  getModelConfiguration,
  modelSettingsShape,
} from '../../src/models/clients/model-settings.js';
import { createStoryModel } from '../../src/models/clients/story-model.js';

/** Creates both clients for the server at `url`, from environment variables as an operator sets them. */
export function createModelClients(url, environment = {}) {
  const settings = z
    .object(modelSettingsShape)
    .parse({ STORY_MODEL_URL: url, IMAGE_MODEL_URL: url, ...environment });
  const configuration = getModelConfiguration(settings);
  return {
    storyModel: createStoryModel(configuration.storyModel),
    imageModel: createImageModel(configuration.imageModel),
  };
}
