import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { GPS_RESULTS } from '../gpsResults';

const CLOCK_STEPS = [
  { label: '+1 min', durationMs: millisecondsInMinute },
  { label: '+10 min', durationMs: 10 * millisecondsInMinute },
  { label: '+1 hour', durationMs: millisecondsInHour },
  { label: '+12 hours', durationMs: 12 * millisecondsInHour },
  { label: '+30 days', durationMs: 30 * millisecondsInDay },
  { label: '+1 year', durationMs: 365 * millisecondsInDay },
];

const SWITCHES = [
  { label: 'Deny permissions', optionName: 'arePermissionsDenied' },
  { label: 'Go offline', optionName: 'isOffline' },
  { label: 'Fail writes', optionName: 'shouldFailWrites' },
];

export default function Toolbar({ options, phoneDate, onOptionsChange, onRestart }) {
  return (
    <aside className="toolbar">
      <h1>Jarful dev toolbar</h1>
      <p>Controls the simulated phone.</p>

      <h2>Data</h2>
      <div className="toolbar-buttons">
        <button onClick={() => onRestart('?data=sample')}>Load sample data</button>
        <button onClick={() => onRestart('?data=empty')}>Reset</button>
        <button onClick={() => onRestart()}>Restart app</button>
      </div>

      <h2>Clock</h2>
      <p>{phoneDate.toLocaleString([], { dateStyle: 'full', timeStyle: 'short' })}</p>
      <div className="toolbar-buttons">
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <button
            key={label}
            onClick={() => onOptionsChange({ clockOffsetMs: options.clockOffsetMs + durationMs })}
          >
            {label}
          </button>
        ))}
      </div>

      <h2>GPS result</h2>
      <select
        aria-label="GPS result"
        value={options.gpsResultId}
        onChange={({ target }) => onOptionsChange({ gpsResultId: target.value })}
      >
        {Object.entries(GPS_RESULTS).map(([id, { label }]) => (
          <option key={id} value={id}>
            {label}
          </option>
        ))}
      </select>

      <h2>Failures</h2>
      {SWITCHES.map(({ label, optionName }) => (
        <label key={optionName}>
          <input
            type="checkbox"
            checked={options[optionName]}
            onChange={({ target }) => onOptionsChange({ [optionName]: target.checked })}
          />
          {label}
        </label>
      ))}
    </aside>
  );
}
