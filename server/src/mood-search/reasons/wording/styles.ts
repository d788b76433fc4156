import { splitList } from '../../text/split-list.js';

/** Completes "a … drama". */
export const ADJECTIVES = splitList`absurd, absurdist, ambiguous, anti-war, anxious, atmospheric,
  avant-garde, biting, bittersweet, black-and-white, bleak, bloody, brisk, brutal, calm, campy,
  candid, cerebral, charming, cheerful, claustrophobic, colorful, comforting, coming-of-age,
  compassionate, complex, contemplative, cozy, creepy, cyberpunk, cynical, dark, deadpan,
  depressing, dialogue-driven, distressing, disturbing, dreamlike, dreamy, dreary, earnest,
  eccentric, eerie, emotional, empathetic, epic, exciting, exuberant, farcical, fast-paced,
  feel-good, foreboding, found-footage, frantic, gentle, gloomy, gothic, grand, grim, gritty,
  harrowing, harsh, heartbreaking, heartfelt, heartwarming, hilarious, hopeful, informative,
  inspirational, inspiring, intellectual, intense, intimate, introspective, ironic, irreverent,
  joyful, joyous, lighthearted, Lovecraftian, low-budget, lyrical, macabre, meditative, melancholy,
  melodramatic, mind-bending, moody, moving, mysterious, nostalgic, offbeat, ominous, optimistic,
  paranoid, philosophical, playful, poetic, poignant, post-apocalyptic, powerful, provocative,
  psychedelic, quiet, quirky, real-time, reflective, ridiculous, romantic, sarcastic, sardonic,
  scary, scathing, self-referential, semi-autobiographical, sentimental, serene, shocking, silly,
  sinister, slapstick, slice-of-life, slow-burning, somber, spooky, steampunk, stop-motion, stylish,
  supernatural, surreal, suspenseful, sword-and-sorcery, tender, tense, thought-provoking,
  thoughtful, touching, tragic, understated, unsettling, uplifting, urgent, vibrant, violent,
  visually stunning, whimsical, wholesome, wistful, witty, wry`;

/** Completes "a tense …", in place of the genre. */
export const FORMS = splitList`action comedy, action thriller, allegory, anarchic comedy, anime,
  anthology, B-movie, biographical drama, biopic, black comedy, body horror, buddy comedy,
  buddy movie, caper, character study, comedy of errors, comedy of manners, concert film,
  conspiracy thriller, cosmic horror, costume drama, courtroom drama, creature feature,
  crime thriller, cult film, cyber thriller, dark comedy, dark fantasy, disaster movie, docudrama,
  dramedy, erotic thriller, fable, fairy tale, family drama, farce, film noir, folk horror,
  ghost story, gothic horror, gothic romance, high fantasy, historical drama, horror comedy,
  horror spoof, jukebox musical, legal drama, legal thriller, mockumentary, modern fairy tale,
  monster movie, murder mystery, music documentary, musical, musical comedy, nature documentary,
  neo-noir, neo-western, Nordic noir, parody, period drama, political satire, political thriller,
  psychological drama, psychological horror, psychological thriller, road movie, rock musical,
  romantic comedy, romantic drama, romcom, satire, sci-fi horror, screwball comedy, sex comedy,
  silent film, slapstick comedy, slasher, social satire, space adventure, space opera,
  space western, spaghetti western, spoof, sports documentary, spy thriller, supernatural horror,
  survival horror, swashbuckler, tech noir, teen comedy, teen drama, teen horror,
  teen movie, tragedy, tragicomedy, whodunit, workplace comedy`;

/** Completes "a thriller …". */
export const TRAITS = splitList`with aerial combat, with banter, based on a children's book,
  based on a comic, based on a fairy tale, based on a graphic novel, based on a manga,
  based on a real person, based on a short story, based on a true story, based on a video game,
  based on a young adult novel, with black humor, with car chases, with crude humor,
  with dark humor, with dream sequences, with dry humor, with an ensemble cast, with epic battles,
  with explosions, with extreme violence, with a female protagonist, with a femme fatale,
  with fistfights, with gore, with gunfights, with hand-drawn animation, with hand-to-hand combat,
  with jump scares, with magic realism, with multiple perspectives, with multiple storylines,
  with a nonlinear timeline, with parkour, with a plot twist, with shootouts, with singing,
  with space battles, with stunts, with a surprise ending, with sword fights, with swordplay,
  with symbolism, with talking animals, with a talking cat, with a talking dog, told in flashback,
  with a twist, with a twist ending, with an unreliable narrator`;
