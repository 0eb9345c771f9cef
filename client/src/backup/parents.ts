import type { Link } from '@rollbook/core/tables/tables';

/** The SQL condition that a row names no such parent, or one that is there. */
export const hasParent = ({ child, field, table }: Link): string =>
  `(${child}.${field} IS NULL OR EXISTS (SELECT 1 FROM ${table} parent WHERE parent.id = ${child}.${field}))`;
