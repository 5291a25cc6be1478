/** Unlike a form with an `action`, it keeps what was typed after a refusal. */
const Form = ({onSubmit, children}) => (
  <form
    onSubmit={event => {
      event.preventDefault();
      onSubmit(Object.fromEntries(new FormData(event.currentTarget)));
    }}>
    {children}
  </form>
);

export default Form;
