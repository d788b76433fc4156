import { splitList } from '../text/split-list.js';

/** The concepts' phrases that compare without "more". A suffix rule would also match "thriller". */
export const COMPARATIVES = splitList`bleaker, bloodier, calmer, cozier, creepier, cuter,
  darker, edgier, faster, funnier, gentler, gorier, grittier, happier, heavier, lighter, moodier,
  quieter, quirkier, sadder, scarier, sexier, sillier, slower, smarter, spookier,
  sweeter, tenser, warmer, weirder, wittier`;
