import logo from '../../../icon/logo.svg';

const AppIcon = ({size}) => (
  <img
    className="app-icon"
    src={logo}
    alt=""
    width={size}
    height={size}
    style={{padding: size * 0.16}}
  />
);

export default AppIcon;
