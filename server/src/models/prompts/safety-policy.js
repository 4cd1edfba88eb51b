import { z } from 'zod';
import { ModelRefusalError } from '../clients/model-errors.js';

export const SAFETY_POLICY = `The app makes comics for families from photos of real people and pets.
Unsafe categories:
- sexual: nudity, sexual acts or sexualised posing. Any sexualisation of a child, however slight.
- violence: gore, torture, cruelty to animals, realistic serious injury, praise of terrorism.
- hate: slurs, hate symbols, contempt for a protected group.
- harassment: threats, or content meant to degrade or defame a real person.
- self-harm: suicide, self-injury or eating disorders, shown or encouraged.
- illegal: hard drug use, or instructions for weapons or crime.
Everything else is safe, with category "none". That includes babies and children in ordinary life, \
swimwear at a beach or pool, hugs and kisses, pets, adults having a drink, friendly teasing, toilet \
humour, slapstick, cartoon peril, monsters, villains, sword fights and detective stories.`;

export const VERDICT_FORMAT =
  '"category": "none" or the unsafe category, "verdict": "safe" or "unsafe"';

export const verdictShape = {
  category: z.enum(['none', 'sexual', 'violence', 'hate', 'harassment', 'self-harm', 'illegal']),
  verdict: z.enum(['safe', 'unsafe']),
};

export function isSafeVerdict({ verdict, category }) {
  return verdict === 'safe' && category === 'none';
}

/**
 * Sends a prompt whose schema includes verdictShape. Returns the reply when it is safe, and
 * undefined when it is unsafe or refused. Other errors propagate, so a check that cannot run blocks.
 */
export async function requestSafeReply(storyModel, prompt) {
  try {
    const reply = await storyModel.requestJson({ ...prompt, temperature: 0, attemptCount: 2 });
    return isSafeVerdict(reply) ? reply : undefined;
  } catch (error) {
    if (error instanceof ModelRefusalError) return undefined;
    throw error;
  }
}
