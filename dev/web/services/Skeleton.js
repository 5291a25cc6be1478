import '../styles/services.css';

const Skeleton = ({color, highlight, animated, children}) => (
  <div
    className="skeleton"
    style={{'--bone': color, '--shine': animated ? highlight : color}}>
    {children}
  </div>
);

export default Skeleton;
