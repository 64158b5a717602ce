/** General American and Standard Southern British. Each has a lexicon file of its own name. */
export const ACCENTS = ['us', 'gb'];

const BRITISH_REGIONS = ['GB', 'AU', 'NZ', 'ZA'];

/** The accent nearest to a region's, from its ISO 3166 code. */
export const accentOfRegion = (regionCode) => (BRITISH_REGIONS.includes(regionCode) ? 'gb' : 'us');

/** The files that an engine opens: what the accents share, and one accent's pronunciations and indexes. */
export const engineFilesFor = (accent) => ['words', accent];
