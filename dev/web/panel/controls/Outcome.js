/** A card's last line: its hint, until an action has a sentence or an error. */
const Outcome = ({of: {status, data, error}, children}) => {
  const answer = error?.message ?? data;
  return (
    <p role="status" className={`hint outcome ${answer ? status : ''}`}>
      {answer ?? children}
    </p>
  );
};

export default Outcome;
