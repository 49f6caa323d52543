import type { ReactNode } from 'react';

interface PanelSectionProps {
  title: string;
  hint: string;
  error?: Error | null;
  children: ReactNode;
}

export function PanelSection({
  title,
  hint,
  error,
  children,
}: PanelSectionProps) {
  return (
    <section className="panel-section" aria-label={title}>
      <header>
        <h2>{title}</h2>
        <p className="hint">{hint}</p>
      </header>
      {error && (
        <p className="error" role="alert">
          {error.message}. Check that <code>npm run dev</code> is running.
        </p>
      )}
      {children}
    </section>
  );
}
