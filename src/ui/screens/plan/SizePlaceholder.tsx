import { HeroFigure } from '../../components/HeroFigure';

export const SIZE_LABEL = 'Size to open at IG';

/** Holds the size's position on the screen, and says which entry is still missing. */
export function SizePlaceholder({ prompt }: { prompt: string }) {
  return <HeroFigure label={SIZE_LABEL} major="—" tone="muted" caption={prompt} />;
}
