import { type ReactNode, useState } from 'react';
import { ChecklistIndex } from '../components/checklists/ChecklistIndex';
import { FileList } from '../components/documents/FileList';
import { JourneyLog } from '../components/documents/JourneyLog';
import { ScratchpadPage } from '../components/documents/ScratchpadPage';
import { FlightGate } from '../components/flight/FlightGate';
import { Chips } from '../components/ui/Chips';
import { Toolbar } from '../components/ui/Toolbar';

const PAGES: Record<string, () => ReactNode> = {
  Files: () => <FileList />,
  Checklists: () => <ChecklistIndex />,
  Scratchpad: () => <FlightGate>{(flight) => <ScratchpadPage flight={flight} />}</FlightGate>,
  'Journey log': () => <FlightGate>{(flight) => <JourneyLog flight={flight} />}</FlightGate>,
};

export function DocumentsScreen(): ReactNode {
  const [pageName, setPageName] = useState('Files');
  return (
    <>
      <Toolbar>
        <Chips
          asTabs
          label="Document pages"
          options={Object.keys(PAGES)}
          selected={pageName}
          onSelect={setPageName}
        />
      </Toolbar>
      {PAGES[pageName]?.()}
    </>
  );
}
