/** Applied to film data and queries alike, so an overmatch ("devour") changes no result. */
const BRITISH_SPELLINGS: [pattern: RegExp, replacement: string][] = [
  [/(?<=\w{3})our(?=(s|ed|ing|ful|less|ite|ites|able|ous|hood|hoods)?$)/, 'or'],
  [/(?<=\w{3})is(?=(e|es|ed|ing|ingly|ation|ations)$)/, 'iz'],
  [/(?<=\w{2}l)ys(?=(e|es|ed|ing)$)/, 'yz'],
  [/(?<=theat|cent|somb|spect|met|fib|sab|meag)re(?=s?$)/, 'er'],
  [/(?<=trave|grue|marve|mode|due|fue|unrave|counse|cance)ll/, 'l'],
  [/(?<=defen|offen|licen|preten)ce/, 'se'],
  [/^cos(?=y$|ie|iness)/, 'coz'],
  [/^grey/, 'gray'],
  [/^mum(?=s?$)/, 'mom'],
  [/^ageing$/, 'aging'],
  [/^aeroplane/, 'airplane'],
  [/^jewellery$/, 'jewelry'],
  [/^mediaeval$/, 'medieval'],
  [/^sceptic/, 'skeptic'],
  [/^smoulder/, 'smolder'],
];

export function toAmericanSpelling(word: string): string {
  return BRITISH_SPELLINGS.reduce(
    (spelling, [pattern, replacement]) => spelling.replace(pattern, replacement),
    word,
  );
}
