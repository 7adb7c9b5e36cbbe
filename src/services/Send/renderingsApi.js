import { api } from '../api';
import { liveDoc, portCall } from '../endpoints';

const THUMBNAIL_WIDTH = 200;

const renderingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    rendering: build.query(liveDoc((id) => `renderings/${id}`)),
    renderingPictures: build.query(
      portCall(async ({ backend }, id) => {
        const path = `/renderings/${id}/pictures?width=${THUMBNAIL_WIDTH}`;
        return (await backend.getJson(path)).pictures;
      }),
    ),
    renderingFile: build.query({
      ...portCall(({ backend }, id) => backend.getBytes(`/renderings/${id}/file`)),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useRenderingFileQuery, useRenderingPicturesQuery, useRenderingQuery } =
  renderingsApi;
