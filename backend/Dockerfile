# Build from the repository's root: docker build -f backend/Dockerfile .
FROM node:20-slim AS manifests
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
COPY backend/package.json backend/

FROM manifests AS build
COPY packages packages
RUN npm ci --ignore-scripts
COPY backend backend
RUN npm run build -w @ski/backend

FROM manifests
COPY packages/cli/package.json packages/cli/
COPY packages/contract/package.json packages/contract/
COPY packages/engine/package.json packages/engine/
COPY packages/ride-files/package.json packages/ride-files/
RUN npm ci --ignore-scripts --omit=dev -w @ski/backend && npm cache clean --force && install -d -o node /data
COPY backend/migrations backend/migrations
COPY --from=build /app/backend/dist backend/dist
USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8787 DATA_DIR=/data
VOLUME /data
EXPOSE 8787
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/v1/health`).then((r) => process.exit(r.ok ? 0 : 1))"]
ENTRYPOINT ["node", "backend/dist/main.js"]
