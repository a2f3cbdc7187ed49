import CheckboxRow from '../../components/CheckboxRow';

/** A checklist item whose tick is stored in the session. */
export default function SessionCheckbox({ session, checkId, dispatch, ...rowProps }) {
  return (
    <CheckboxRow
      isChecked={session.checklist[checkId]}
      onChange={(isChecked) => dispatch('setCheck', { checkId, isChecked })}
      {...rowProps}
    />
  );
}
