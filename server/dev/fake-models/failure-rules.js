import { z } from 'zod';

const ruleSchema = z.strictObject({
  task: z.enum(['photo', 'safety', 'script', 'rewrite', 'scene', 'image', 'review', 'translation']),
  action: z.enum([
    'unavailable',
    'server-error',
    'busy',
    'hang',
    'refuse',
    'unsafe',
    'no-image',
    'blank-image',
    'tiny-image',
    'unchanged-photo',
    'truncated-json',
    'too-few-panels',
    'too-many-panels',
    'long-caption',
    'poor-likeness',
    'missing-subjects',
  ]),
  skip: z.int().nonnegative().default(0),
  times: z.int().positive().or(z.literal(Infinity)).default(Infinity),
});

/** A rule applies its action to `times` requests of its task, after the next `skip` of them. */
export function createFailureRules() {
  let rules = [];
  return {
    addRule(rule) {
      rules.push({ ...ruleSchema.parse(rule), requestCount: 0 });
    },
    clearRules() {
      rules = [];
    },
    /** Counts one request of `task` and returns the action of the first rule that applies. */
    takeAction(task) {
      const taskRules = rules.filter((rule) => rule.task === task);
      for (const rule of taskRules) rule.requestCount += 1;
      return taskRules.find(
        ({ requestCount, skip, times }) => requestCount > skip && requestCount <= skip + times,
      )?.action;
    },
  };
}
