import { DRAFT_KEY_PREFIX } from '../../../mobile/src/state/storePersistence';
import { createTabStorage } from '../../standIns/browser/tabStorage';
import { PanelSection } from './PanelSection';
import { SelectField } from './SelectField';
import { SIMULATED_CITIES } from './simulatedCities';
import { useSimulation } from './useSimulation';

/** The app reports its position at most once an hour, counted from the time stored here. */
const POSITION_UPDATE_TIME_KEY = `${DRAFT_KEY_PREFIX}lastPositionUpdateTime`;

const PERMISSION_OPTIONS = { Allowed: 'granted', Refused: 'denied' };
const LOCATION_OPTIONS = {
  Allowed: 'located',
  Refused: 'denied',
  'Times out': 'timeout',
  'Turned off': 'unavailable',
};

const FIELDS = [
  { name: 'coordinates', label: 'Position', options: SIMULATED_CITIES },
  { name: 'locationStatus', label: 'Location', options: LOCATION_OPTIONS },
  { name: 'cameraPermission', label: 'Camera', options: PERMISSION_OPTIONS },
  { name: 'libraryPermission', label: 'Photos', options: PERMISSION_OPTIONS },
  {
    name: 'notificationPermission',
    label: 'Notifications',
    options: PERMISSION_OPTIONS,
  },
  {
    name: 'faceCount',
    label: 'Faces in a selfie',
    options: { One: 1, None: 0, Two: 2 },
  },
] as const;

export function PhoneSection({ onRestart }: { onRestart: () => void }) {
  const [simulation, changeSimulation] = useSimulation();

  async function restartApp() {
    await createTabStorage('storage').removeItem(POSITION_UPDATE_TIME_KEY);
    onRestart();
  }

  return (
    <PanelSection
      title="Simulated phone"
      hint="The app reads its position once an hour. Restart it here to skip the wait."
    >
      <div className="fields">
        {FIELDS.map(({ name, label, options }) => (
          <SelectField<unknown>
            key={name}
            label={label}
            options={options}
            value={simulation[name]}
            onChange={value => changeSimulation({ [name]: value })}
          />
        ))}
      </div>
      <button className="button" onClick={restartApp}>
        Restart the app
      </button>
    </PanelSection>
  );
}
