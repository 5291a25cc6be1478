const ActionRow = ({label, hint, action, disabled, onClick}) => (
  <div className="row">
    <p>{label}</p>
    <p className="hint">{hint}</p>
    <button className="button" disabled={disabled} onClick={() => onClick()}>
      {action}
    </button>
  </div>
);

export default ActionRow;
