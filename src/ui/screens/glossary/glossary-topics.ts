export const TITLE_BY_TOPIC = {
  funds: 'Your money',
  cover: 'Cover',
  margin: 'Margin',
  distances: 'Distances',
  exits: 'Stops and orders',
  stress: 'Stress tests',
  plans: 'Plans',
  costs: 'Costs',
  data: 'Prices and updates',
} as const;

export type GlossaryTopic = keyof typeof TITLE_BY_TOPIC;

export const GLOSSARY_TOPICS = Object.keys(TITLE_BY_TOPIC) as GlossaryTopic[];
