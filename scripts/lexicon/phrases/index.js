export const buildPhraseSections = () => ({});
