import { routes } from '@project-documentation/domain';
import type { Router } from '../../http/router';
import { cancelUpload } from './cancel-upload';
import { createUpload } from './create-upload';
import { listFolderUploads } from './list-folder-uploads';
import { uploadMultipartFile } from './multipart-upload';
import { registerTusRoutes } from './tus-routes';
import { getOwnUpload, getUploadStatus } from './upload-rows';

export function registerUploadRoutes(router: Router): void {
  router.addRoute(routes.createUpload, (context, { params, body, host }) =>
    createUpload(context, params.id, body, host),
  );
  router.addRoute(routes.getUpload, async (context, { params }) =>
    getUploadStatus(context, await getOwnUpload(context, params.id)),
  );
  router.addRoute(routes.cancelUpload, (context, { params }) => cancelUpload(context, params.id));
  router.addRoute(routes.listFolderUploads, (context, { params, query }) =>
    listFolderUploads(context, params.id, query),
  );
  router.addRoute(routes.uploadFile, (context, request) => uploadMultipartFile(context, request.params.id, request));
  void router.app.register((scope, _options, done) => {
    registerTusRoutes(scope, router.services);
    done();
  });
}
