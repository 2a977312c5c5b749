import { textLooks, type TextLook } from '../tokens';

// Nunito's digits and signs are equally wide, so a sum's width is known without measuring it.
const FIGURE_EMS = 0.61;
const SPACE_EMS = 0.29;

/** The `zoom` at which a line of figures fills `width`. */
export function fitFigures(text: string, look: TextLook, width: number): number {
  const ems = [...text].reduce(
    (sum, mark) => sum + (mark.trim() === '' ? SPACE_EMS : FIGURE_EMS),
    0,
  );
  return width / (ems * textLooks[look].fontSize);
}
