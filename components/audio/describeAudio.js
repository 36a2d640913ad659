import i18next from 'i18next';

import { joinDetails } from '../../utils/joinDetails';

const STATION_STATUS_KEYS = {
  connecting: 'radio.connecting',
  reconnecting: 'radio.reconnecting',
  playing: 'radio.live',
  paused: 'audio.paused',
};

export const getTrackArtwork = ({ cover, albumId }) => ({
  image: cover,
  motif: 'music',
  seed: albumId,
});

export const getAlbumArtwork = ({ cover, id }) => getTrackArtwork({ cover, albumId: id });

export const getStationArtwork = ({ name }) => ({ motif: 'radio', seed: name });

/** Such as "MP3 · 128 kbps". The provider often knows neither. */
export const formatStreamQuality = ({ codec, bitrate }) =>
  joinDetails(codec, bitrate && i18next.t('radio.bitrate', { bitrate }));

export const formatStationDetails = (station) =>
  joinDetails(formatStreamQuality(station), station.country);

export const formatStationStatus = (status) => i18next.t(STATION_STATUS_KEYS[status]);
