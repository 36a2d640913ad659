const ArtistScreen = () => null;

export default ArtistScreen;
