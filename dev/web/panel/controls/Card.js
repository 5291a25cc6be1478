const Card = ({icon: Icon, title, aside, className = '', children}) => (
  <section className={`card ${className}`} aria-label={title}>
    <header>
      <Icon size={18} aria-hidden />
      <h2>{title}</h2>
      {aside}
    </header>
    {children}
  </section>
);

export default Card;
