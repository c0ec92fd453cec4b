import { useState, type ComponentType } from 'react';

/** Each file in controls/ exports one section of the panel as its default. */
const sections = import.meta.glob<ComponentType>('./controls/*.tsx', { eager: true, import: 'default' });

export function ControlPanel() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button className="panel-toggle" onClick={() => setIsOpen(!isOpen)}>
        DEV
      </button>
      <aside className={isOpen ? 'panel open' : 'panel'}>
        <h1>Dev controls</h1>
        {Object.entries(sections).map(([path, Section]) => (
          <Section key={path} />
        ))}
      </aside>
    </>
  );
}
