import type { InteractionSource } from '@/scripts/builder/dataset';

export function anInteraction(
  ingredientA: string,
  ingredientB: string,
  facts: Partial<InteractionSource> = {},
): InteractionSource {
  return {
    ingredientA,
    ingredientB,
    severity: 'moderate',
    contraindicated: false,
    text: 'Testo',
    language: 'it',
    source: null,
    ...facts,
  };
}
