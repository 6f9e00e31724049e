import type { PropsWithChildren } from 'react';

export function Panel({
  title,
  isCollapsed,
  children,
}: PropsWithChildren<{ title: string; isCollapsed?: boolean }>) {
  return (
    <details className="panel" open={!isCollapsed}>
      <summary>{title}</summary>
      <div className="panel-body">{children}</div>
    </details>
  );
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function Toggle({ label, value, onChange }: ControlProps<boolean>) {
  return (
    <label className="control">
      {label}
      <input
        type="checkbox"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function NumberField({ label, value, onChange }: ControlProps<number>) {
  return (
    <label className="control">
      {label}
      <input
        key={value}
        type="number"
        step="any"
        defaultValue={value}
        onBlur={({ target }) =>
          Number.isFinite(target.valueAsNumber) &&
          onChange(target.valueAsNumber)
        }
        onKeyDown={event => event.key === 'Enter' && event.currentTarget.blur()}
      />
    </label>
  );
}

/** `options` maps each visible name to its value. */
export function Select<const Value>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & { options: Record<string, Value> }) {
  const names = Object.keys(options);
  const selectedName = names.find(
    name => JSON.stringify(options[name]) === JSON.stringify(value),
  );
  return (
    <label className="control">
      {label}
      <select
        aria-label={label}
        value={selectedName ?? ''}
        onChange={event => onChange(options[event.target.value] as Value)}
      >
        {selectedName === undefined && (
          <option value="" disabled>
            Custom
          </option>
        )}
        {names.map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}
