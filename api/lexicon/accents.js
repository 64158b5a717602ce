/** General American and Standard Southern British. Each has a lexicon file of its own name. */
export const ACCENTS = ['us', 'gb'];

const BRITISH_REGIONS = ['GB', 'AU', 'NZ', 'ZA'];

/** The accent nearest to a region's, from its ISO 3166 code. */
export const accentOfRegion = (regionCode) => (BRITISH_REGIONS.includes(regionCode) ? 'gb' : 'us');
