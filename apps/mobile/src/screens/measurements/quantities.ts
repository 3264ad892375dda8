import { type ConcreteShape, type Quantities, showArea, showLength } from "@concrete/domain";

interface QuantityWords {
  title: string;
  amount: (quantities: Quantities) => number;
  unit: (amount: number) => string;
}

/** What a client pays by, for each shape. */
export const QUANTITIES: Record<ConcreteShape, QuantityWords> = {
  slab: { title: "Slab area", amount: ({ slabM2 }) => slabM2, unit: showArea },
  kerb: { title: "Kerb length", amount: ({ kerbM }) => kerbM, unit: showLength },
  footing: { title: "Footing length", amount: ({ footingM }) => footingM, unit: showLength },
};

export function showQuantityOf(shape: ConcreteShape, quantities: Quantities): string {
  const { amount, unit } = QUANTITIES[shape];
  return unit(amount(quantities));
}
