import { getGameArtwork } from '../../../components/games/gameCardProps';
import { setUpGameLibrary } from '../../support/setUpGameLibrary';

const library = setUpGameLibrary();

test('a game without box art shows the thumbnail of its latest save state', async () => {
  const [{ id }] = await library.scanGames({ 'A.sfc': 4096 });
  await library.database.write([], (transaction) =>
    transaction.run(
      `INSERT INTO save_states
         (game_id, slot, file_path, thumb_path, core_name, core_version, created_at)
       VALUES (?, 0, '', 'old.png', '', '', 1), (?, 3, '', 'new.png', '', '', 2)`,
      [id, id],
    ),
  );
  const [game] = await library.listGames();

  expect(getGameArtwork(game).image).toBe('new.png');
});
