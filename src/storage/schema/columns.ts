import { customType, text } from 'drizzle-orm/sqlite-core';

// Drizzle's own blob column needs a global Buffer, which Hermes lacks.
export const defineBytesColumn = customType<{ data: Uint8Array }>({
  dataType: () => 'blob',
});

export function defineJsonColumn<Value>(name: string) {
  return text(name, { mode: 'json' }).$type<Value>();
}
