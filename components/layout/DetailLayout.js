import { useTheme } from '../../context/ThemeContext';
import PhoneDetailLayout from './PhoneDetailLayout';
import TvDetailLayout from './TvDetailLayout';

/**
 * The page of one film, show or game.
 *
 * - `poster` and `backdrop`: Artwork props.
 * - `title`, `details`, `highlight`, `overview`: the text. `notice` is an element below it.
 * - `actions`: PillButton props, the main one first; a falsy entry is skipped. A phone shows one
 *   with `isInFooter` beside the main one, and a TV shows one with `isIconOnly` as a round button.
 * - `children`: full-width content below, which pads itself with `usePagePadding`.
 */
const DetailLayout = ({ actions, ...props }) => {
  const Layout = useTheme().isTv ? TvDetailLayout : PhoneDetailLayout;
  return <Layout actions={actions.filter(Boolean)} {...props} />;
};

export default DetailLayout;
