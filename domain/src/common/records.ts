import { z } from 'zod';
import { anyText } from './text';

export const idSchema = z.guid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** The version an edit started from. Each edit raises it by one. */
export const versionSchema = z.int32().min(1);

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinates = z.output<typeof coordinatesSchema>;

function isBlank(value: unknown): boolean {
  return typeof value === 'string' && value.trim() === '';
}

/** A field that may be left out or left blank, which makes it null. */
export function orNull<Output, Input>(
  schema: z.ZodType<Output, Input>,
): z.ZodDefault<z.ZodType<Output | null, Input | null>> {
  return z
    .preprocess(
      (value: Input | null) => (isBlank(value) ? null : value),
      schema.nullable(),
    )
    .default(null);
}

/** An amount that may be left out or left blank, which makes it zero. */
export function orZero<Input>(
  schema: z.ZodType<number, Input>,
): z.ZodDefault<z.ZodType<number, Input | null>> {
  return orNull(schema)
    .unwrap()
    .transform(amount => amount ?? 0)
    .default(0);
}

type Changes<Shape extends z.ZodRawShape> = {
  [Field in keyof Shape]: z.ZodOptional<Shape[Field]>;
};

/** The body of a `PUT`: a field that is left out keeps its value, so none has a default. */
export function changesOf<Shape extends z.ZodRawShape>(
  fields: z.ZodObject<Shape>,
): z.ZodObject<Changes<Shape>> {
  const optional = Object.entries(fields.shape).map(([name, field]) => [
    name,
    z.optional(field instanceof z.ZodDefault ? field.unwrap() : field),
  ]);
  return z.object(Object.fromEntries(optional) as Changes<Shape>);
}

export const searchTextSchema = anyText(100);

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(100).default(20),
  cursor: anyText(1000).optional(),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface ItemsPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function itemsPageOf<Item>(
  item: z.ZodType<Item, Item>,
): z.ZodType<ItemsPage<Item>, ItemsPage<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** The body of a 204 answer. */
export const noContentSchema = z.undefined();
