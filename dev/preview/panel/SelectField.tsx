interface SelectFieldProps<Value> {
  label: string;
  /** The selectable values by their labels. */
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>) {
  return (
    <label className="field">
      <span className="hint">{label}</span>
      <select
        value={JSON.stringify(value)}
        onChange={event => onChange(JSON.parse(event.target.value))}
      >
        {Object.entries(options).map(([optionLabel, optionValue]) => (
          <option key={optionLabel} value={JSON.stringify(optionValue)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
