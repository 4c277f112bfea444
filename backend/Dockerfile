# Build from the repository's root: docker build -f backend/Dockerfile .
FROM node:20-slim AS workspace
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
COPY backend/package.json backend/
COPY packages packages

FROM workspace AS build
RUN npm ci --ignore-scripts
COPY backend backend
RUN npm run build -w @ski/backend

FROM workspace
# Without --legacy-peer-deps, Drizzle's optional peer expo-sqlite would bring the phone's whole toolchain along.
RUN npm ci --ignore-scripts --omit=dev --legacy-peer-deps -w @ski/backend \
  && npm cache clean --force \
  && install -d -o node /data
COPY backend/migrations backend/migrations
COPY --from=build /app/backend/dist backend/dist
USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8787 DATA_DIR=/data
VOLUME /data
EXPOSE 8787
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/v1/health`).then((r) => process.exit(r.ok ? 0 : 1))"]
ENTRYPOINT ["node", "backend/dist/main.js"]
