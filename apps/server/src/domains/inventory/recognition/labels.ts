import type { Listing } from '../listing';
import type { Reading } from '../rules/identity';

const ART_FIRST = /^(?:fa|full art)\s?\/\s?(?=\S)/i;
const FINISH_LAST = /(?<=\S)\s?-\s?(?:(rev(?:erse|\.)?\s?(?:foil|holo))|holo(?:foil)?)$/i;

/** Graders join the art and the finish to the name: "FA/UMBREON VMAX", "CHARIZARD-HOLO", "Charizard-Rev.foil". */
export function readLabel({ name, variant }: Listing): Reading | undefined {
  const [art, finish] = [ART_FIRST.test(name), FINISH_LAST.exec(name)];
  if (!art && !finish) return undefined;
  return {
    name: name.replace(ART_FIRST, '').replace(FINISH_LAST, ''),
    variant: [variant, art && 'Full Art', finish && (finish[1] ? 'Reverse Holo' : 'Holo')].filter(Boolean).join(' '),
  };
}
