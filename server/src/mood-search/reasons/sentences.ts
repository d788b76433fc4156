import { compact, upperFirst } from 'lodash-es';

import type { Detail, DetailRole } from './details.js';

/** The text for each slot of a sentence; empty if the film has no such detail. */
interface Slots {
  adjectives: string;
  noun: string;
  subjects: string;
  setting: string;
  trait: string;
}

/** Returns a sentence with every filled slot, or false if the slots do not suit the template. */
type Template = (slots: Slots) => string | false;

function joinWords(...parts: string[]): string {
  return compact(parts).join(' ');
}

function describeFilm({ adjectives, noun }: Slots): string {
  const description = joinWords(adjectives, noun);
  return `${/^[aeiou]/i.test(description) ? 'an' : 'a'} ${description}`;
}

const TEMPLATES: Template[] = [
  // "A bleak drama about grief, set in the snow"
  slots => {
    const { subjects, setting, trait } = slots;
    const clauses = [subjects && `about ${subjects}`, setting && `set ${setting}`, trait];
    return joinWords(describeFilm(slots), compact(clauses).join(', '));
  },
  // "Grief and guilt in a bleak drama", "Grief in the snow: a bleak drama"
  slots => {
    const { subjects, setting, trait } = slots;
    const opening = setting ? `${subjects} ${setting}:` : `${subjects} in`;
    return subjects !== '' && joinWords(opening, describeFilm(slots), trait);
  },
  // "Bleak and quiet: a drama about grief in the snow"
  slots => {
    const { adjectives, subjects, setting, trait } = slots;
    const opening = `${adjectives.replace(', ', ' and ')}:`;
    const description = describeFilm({ ...slots, adjectives: '' });
    const isSuitable = /^\w+, \w+$/.test(adjectives) && subjects !== '' && trait === '';
    return isSuitable && joinWords(opening, description, 'about', subjects, setting);
  },
];

/** Returns each way to say all of `details`. `genreNoun` is used unless a detail names the form. */
export function writeSentences(details: Detail[], genreNoun: string): string[] {
  const getTexts = (role: DetailRole) =>
    details.filter(detail => detail.role === role).map(detail => detail.text);
  const slots = {
    adjectives: getTexts('adjective').join(', '),
    noun: getTexts('form')[0] ?? genreNoun,
    subjects: getTexts('subject').join(' and '),
    setting: getTexts('setting')[0] ?? '',
    trait: getTexts('trait')[0] ?? '',
  };
  return compact(TEMPLATES.map(template => template(slots))).map(upperFirst);
}
