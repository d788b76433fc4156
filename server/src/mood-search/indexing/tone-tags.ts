import { splitList } from '../text/split-list.js';
import { getPhraseKey } from '../text/words.js';

/** TMDB's fixed list of tone keywords, which contributors tick, sometimes by the dozen. */
const TONE_TAGS = splitList`absurd, admiring, adoring, affectation, aggressive, ambiguous,
  ambivalent, amused, angry, antagonistic, anxious, apathetic, apologetic, appreciative, approving,
  arrogant, assertive, audacious, awestruck, baffled, bewildered, biting, bitter, blunt, bold,
  brisk, callous, calm, candid, casual, cautionary, celebratory, cheerful, cliché, clinical,
  comforting, commanding, compassionate, complex, complicated, critical, cruel, curious, cynical,
  defiant, depressing, desperate, detached, dignified, disgusted, disheartening, distressing,
  disturbed, dramatic, dreary, earnest, empathetic, enchant, enthusiastic, euphoric, excited,
  exhilarated, exuberant, factual, familiar, farcical, foreboding, frantic, frightened, frustrated,
  gentle, ghoulish, gloomy, grand, grim, harsh, hilarious, hopeful, hopeless, horrified, hostile,
  informative, inspirational, intense, intimate, introspective, ironic, irreverent, joyful, joyous,
  lighthearted, loving, lyrical, macabre, meditative, melodramatic, mischievous, mysterious,
  nostalgic, ominous, optimistic, paranoid, philosophical, playful, powerful, pretentious,
  provocative, questioning, reflective, relaxed, ridiculous, romantic, sarcastic, sardonic,
  satirical, scathing, sentimental, serene, serious, shocking, sincere, sinister, somber,
  straightforward, suspenseful, sympathetic, taunting, tense, thoughtful, tragic, unassuming,
  understated, urgent, vibrant, vindictive, whimsical, wistful, witty, wonder, wry, zealous`;

const TONE_TAG_KEYS = new Set(TONE_TAGS.map(getPhraseKey));

export function isToneTag(keywordKey: string): boolean {
  return TONE_TAG_KEYS.has(keywordKey);
}
