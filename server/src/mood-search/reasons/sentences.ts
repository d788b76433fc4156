import { compact, difference, upperFirst } from 'lodash-es';

import type { Detail, DetailRole } from './details.js';

/** The text for each part of a sentence; empty if the film has no such detail. */
type Slots = Record<'adjective' | 'noun' | 'subject' | 'setting' | 'trait', string>;

/** A template is used only if it has a slot for every detail. */
interface Template {
  requiredRoles: DetailRole[];
  optionalRoles: DetailRole[];
  writeText: (slots: Slots) => string;
}

function joinWords(...parts: string[]): string {
  return compact(parts).join(' ');
}

function addArticle(...parts: string[]): string {
  const nounPhrase = joinWords(...parts);
  return `${/^[aeiou]/i.test(nounPhrase) ? 'an' : 'a'} ${nounPhrase}`;
}

const TEMPLATES: Template[] = [
  {
    // "A bleak drama about grief, set in the snow"
    requiredRoles: [],
    optionalRoles: ['adjective', 'form', 'subject', 'setting', 'trait'],
    writeText: ({ adjective, noun, subject, setting, trait }) =>
      addArticle(
        adjective,
        noun,
        compact([subject && `about ${subject}`, setting && `set ${setting}`, trait]).join(', '),
      ),
  },
  {
    // "A bleak tale of grief in the snow"
    requiredRoles: ['adjective', 'subject'],
    optionalRoles: ['setting'],
    writeText: ({ adjective, subject, setting }) =>
      addArticle(adjective, 'tale of', subject, setting),
  },
  {
    // "A bleak story about grief"
    requiredRoles: ['adjective', 'subject'],
    optionalRoles: [],
    writeText: ({ adjective, subject }) => addArticle(adjective, 'story about', subject),
  },
  {
    // "Bleak and quiet: grief in the snow"
    requiredRoles: ['adjective', 'adjective', 'subject', 'setting'],
    optionalRoles: [],
    writeText: ({ adjective, subject, setting }) =>
      `${adjective.replace(', ', ' and ')}: ${subject} ${setting}`,
  },
  {
    // "A story of grief in the snow"
    requiredRoles: ['subject', 'setting'],
    optionalRoles: [],
    writeText: ({ subject, setting }) => `a story of ${subject} ${setting}`,
  },
  {
    // "A crime drama built around grief"
    requiredRoles: ['subject'],
    optionalRoles: ['form'],
    writeText: ({ noun, subject }) => addArticle(noun, 'built around', subject),
  },
];

function fitsTemplate(roles: DetailRole[], { requiredRoles, optionalRoles }: Template): boolean {
  const countRole = (roleList: DetailRole[], role: DetailRole) =>
    roleList.filter(item => item === role).length;
  return (
    requiredRoles.every(role => countRole(roles, role) >= countRole(requiredRoles, role)) &&
    difference(roles, requiredRoles, optionalRoles).length === 0
  );
}

/** Returns each way to say all of `details`. `genreNoun` is used unless a detail names the form. */
export function writeSentences(details: Detail[], genreNoun: string): string[] {
  const getTexts = (role: DetailRole) =>
    details.filter(detail => detail.role === role).map(detail => detail.text);
  const slots = {
    adjective: getTexts('adjective').join(', '),
    noun: getTexts('form')[0] ?? genreNoun,
    subject: getTexts('subject').join(' and '),
    setting: getTexts('setting')[0] ?? '',
    trait: getTexts('trait')[0] ?? '',
  };
  const roles = details.map(detail => detail.role);
  return TEMPLATES.filter(template => fitsTemplate(roles, template)).map(template =>
    upperFirst(template.writeText(slots)),
  );
}
